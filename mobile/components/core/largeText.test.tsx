import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppText } from './AppText';
import { LimitedFontScale } from './LimitedFontScale';
import { Row } from './Row';

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

test('content grows to 200%', () => {
  render(<AppText>Content</AppText>);

  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('the text of a bar grows less on a narrow phone', () => {
  render(<AppText>Confirm</AppText>, { wrapper: LimitedFontScale });

  expect(screen.getByText('Confirm')).toHaveProp('maxFontSizeMultiplier', 1.28);
});

test('a row does not truncate large text', () => {
  render(<Row title="marta.garcia@example.com" />);

  expect(screen.getByText('marta.garcia@example.com').props.numberOfLines).toBeUndefined();
});
