import {AppState} from 'react-native';
import {nativeAppState} from '../../src/native/nativeAppState';

describe.each([
  {state: 'active', expected: true},
  {state: 'inactive', expected: false},
  {state: 'background', expected: false},
])('in the state $state', ({state, expected}) => {
  it(`reads isActive as ${expected}`, () => {
    AppState.currentState = state;

    expect(nativeAppState.isActive()).toBe(expected);
  });

  it(`passes ${expected} to a subscriber`, () => {
    const listener = jest.fn();
    nativeAppState.subscribe(listener);
    const [eventType, emitEvent] = AppState.addEventListener.mock.lastCall;

    emitEvent(state);

    expect(eventType).toBe('change');
    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it('removes the subscription on unsubscribing', () => {
  const subscription = {remove: jest.fn()};
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = nativeAppState.subscribe(() => {});

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
