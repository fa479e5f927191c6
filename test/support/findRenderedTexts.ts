import {screen} from '@testing-library/react-native';

/** Returns the texts that rendered during `operation`. React gives an element new props on each render. */
export async function findRenderedTexts(operation) {
  const getTextProps = () =>
    screen.getAllByText(/./).map(element => element.props);
  const previousProps = new Set(getTextProps());

  await operation();

  return getTextProps()
    .filter(props => !previousProps.has(props))
    .map(props => props.children)
    .sort();
}
