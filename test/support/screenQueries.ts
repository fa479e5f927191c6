import {screen} from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', {name});
}

/** Returns the first heading of the visible screen. */
export function getScreenTitle() {
  return screen.getAllByRole('heading')[0].props.children;
}

/** Returns the value of a style `property` on `element` or on its nearest ancestor that sets it. */
export function getInheritedStyle(element, property) {
  return (
    element.props.style?.[property] ??
    getInheritedStyle(element.parent, property)
  );
}
