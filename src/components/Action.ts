/** An optional button or link of a component. */
export interface Action {
  label: string;
  onPress: () => void;
}
