import {Icon} from '../../iphone/Icon';

export function IconTile({url, color}: {url: string; color: string}) {
  return (
    <span className="icon-tile" style={{color}}>
      <Icon url={url} />
    </span>
  );
}
