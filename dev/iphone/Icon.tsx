/** Draws the SVG file at `url` in the current text color. */
export function Icon({url, size = 20}: {url: string; size?: number}) {
  return (
    <span
      style={{
        display: 'inline-block',
        flex: 'none',
        width: size,
        height: size,
        background: 'currentColor',
        mask: `url("${url}") center / contain no-repeat`,
      }}
    />
  );
}
