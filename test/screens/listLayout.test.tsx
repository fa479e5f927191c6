import {screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {runAndSettle} from '../support/runAndSettle';
import {pressButton, typeText} from '../support/userActions';

/** Returns the `onLayout` of the list cell that contains `text`. */
function getLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

it('ignores a layout event that arrives after its row was removed', async () => {
  await renderConnectedApp();
  await pressButton('Data');
  const handleLayout = getLayoutHandler('Nutrition');
  await typeText('Search data types', 'zinc');

  await runAndSettle(() =>
    handleLayout({nativeEvent: {layout: {width: 369, height: 74}}}),
  );

  expect(screen.getByText('Zinc')).toBeOnTheScreen();
});
