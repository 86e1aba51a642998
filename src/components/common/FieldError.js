import ThemedText from './ThemedText';

const FieldError = ({ message }) =>
  message ? (
    <ThemedText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </ThemedText>
  ) : null;

export default FieldError;
