import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import RenderErrorBoundary from '../../src/components/common/RenderErrorBoundary';
import ThemedText from '../../src/components/common/ThemedText';

test('on Android, ThemedText allows line breaks between words only', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  render(<ThemedText>예산 설정</ThemedText>);
  platform.restore();

  expect(screen.toJSON().children).toEqual(['예\u2060산 설\u2060정']);
});

test('RenderErrorBoundary renders its children again on retry', () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <RenderErrorBoundary>
      <Content />
    </RenderErrorBoundary>,
  );
  errorSpy.mockRestore();
  Content.mockReturnValue(<Text>content</Text>);

  fireEvent.press(screen.getByText('다시 시도'));

  expect(screen.getByText('content')).toBeVisible();
});
