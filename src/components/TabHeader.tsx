import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {StorageBanner} from './StorageBanner';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** A tab's large title, followed by a column of cards. */
export function TabHeader({
  title,
  trailing,
  children,
}: PropsWithChildren<TabHeaderProps>) {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3 pt-1.5">
        <AppText role="heading" variant="title" weight="semibold">
          {title}
        </AppText>
        {trailing}
      </View>
      <StorageBanner />
      {children}
    </View>
  );
}
