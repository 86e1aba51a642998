import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const MAX_QUERY_LENGTH = 50;

const SearchField = ({ placeholder, value, onChangeText, autoFocus = false }) => (
  <TextField
    label={placeholder}
    placeholder={placeholder}
    value={value}
    autoCapitalize="none"
    autoCorrect={false}
    autoFocus={autoFocus}
    enterKeyHint="search"
    maxLength={MAX_QUERY_LENGTH}
    leading={<Icon name="search-outline" color="secondary" />}
    trailing={
      value !== '' && (
        <IconButton
          icon="close-circle"
          label="검색어 지우기"
          color="switchOff"
          onPress={() => onChangeText('')}
        />
      )
    }
    style={styles.field}
    onChangeText={onChangeText}
  />
);

const styles = StyleSheet.create({
  field: { paddingRight: space.tiny },
});

export default SearchField;
