import type {ReactNode} from 'react';

import {Icon} from '../../iphone/Icon';

interface ColumnProps {
  title: string;
  iconUrl: string;
  children: ReactNode;
}

export function Column({title, iconUrl, children}: ColumnProps) {
  return (
    <div className="column">
      <h2>
        <Icon url={iconUrl} size={18} />
        {title}
      </h2>
      {children}
    </div>
  );
}
