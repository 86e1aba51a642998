import { useAnnouncement } from '../../hooks/useAnnouncement';
import ThemedText from './ThemedText';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <ThemedText role="alert" variant="caption" color="error">
      {message}
    </ThemedText>
  );
};

export default FieldError;
