import { useNavigation } from '@react-navigation/native';

import FocusedStatusBar from './FocusedStatusBar';
import IconButton from './IconButton';
import TitleBar from './TitleBar';

const StackHeader = ({ title, actions, children }) => {
  const navigation = useNavigation();

  return (
    <>
      <FocusedStatusBar style="dark" />
      <TitleBar
        title={title}
        leading={
          <IconButton icon="chevron-back" label="뒤로" onPress={() => navigation.goBack()} />
        }
        trailing={actions}
      >
        {children}
      </TitleBar>
    </>
  );
};

export default StackHeader;
