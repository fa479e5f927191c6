import type {AppStore} from '../createAppStore';
import type {RootState} from '../rootReducer';

/** Calls `listener` with the selected value now, and whenever that value changes. */
export function watchState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let previousValue = selectValue(store.getState());

  store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
  listener(previousValue);
}
