import { StatusBar } from 'expo-status-bar';
import { FlatList, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, sizes, space } from '../../theme';
import Divider from './Divider';
import Icon from './Icon';
import IconButton from './IconButton';
import ThemedText from './ThemedText';
import TitleBar from './TitleBar';
import Touchable from './Touchable';

const FullScreenPicker = ({ isVisible, title, options, value, onSelect, onClose }) => {
  const insets = useSafeAreaInsets();

  const renderOption = ({ item: option }) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.row, isSelected && styles.selectedRow]}
        onPress={() => onSelect(option.value)}
      >
        <ThemedText
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'primary' : 'heading'}
        >
          {option.label}
        </ThemedText>
        {isSelected && <Icon name="checkmark" size={22} />}
      </Touchable>
    );
  };

  return (
    <Modal visible={isVisible} animationType="slide" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar style="dark" />
      <TitleBar
        title={title}
        leading={<IconButton icon="close" label="닫기" onPress={onClose} />}
      />
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={20}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Modal>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: sizes.field,
    paddingHorizontal: space.large,
  },
  selectedRow: { backgroundColor: palette.primaryTint },
});

export default FullScreenPicker;
