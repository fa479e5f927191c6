import type {ComponentProps} from 'react';
import {ScrollView} from 'react-native';

import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StatusMessage';

export function FailureScreen(
  props: Omit<ComponentProps<typeof StatusMessage>, 'tone'>,
) {
  return (
    <Screen hasGradient>
      <ScrollView contentContainerClassName="grow justify-center px-3 pb-16">
        <StatusMessage tone="danger" {...props} />
      </ScrollView>
    </Screen>
  );
}
