import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, space } from '../../theme';
import Card from './Card';
import FullScreenPicker from './FullScreenPicker';
import Icon from './Icon';
import ThemedText from './ThemedText';

const PickerField = ({ label, placeholder, options, value, onChange, disabled = false }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = value === null ? null : options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <>
      <Card
        aria-label={`${label}, ${text}`}
        disabled={disabled}
        style={styles.field}
        onPress={() => setIsOpen(true)}
      >
        <ThemedText
          weight={selectedOption ? 'bold' : 'regular'}
          color={selectedOption ? 'heading' : 'secondary'}
          style={styles.text}
        >
          {text}
        </ThemedText>
        <Icon name="chevron-down" color="secondary" />
      </Card>
      <FullScreenPicker
        isVisible={isOpen}
        title={`${label} 선택`}
        options={options}
        value={value}
        onClose={() => setIsOpen(false)}
        onSelect={(nextValue) => {
          setIsOpen(false);
          if (nextValue !== value) onChange(nextValue);
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.field,
    paddingVertical: space.tiny,
  },
  text: { flex: 1 },
});

export default PickerField;
