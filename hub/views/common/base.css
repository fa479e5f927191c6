@font-face {
  font-family: Rubik;
  font-weight: 400;
  font-display: swap;
  src: url('Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik;
  font-weight: 600;
  font-display: swap;
  src: url('Rubik-SemiBold.ttf');
}

/* Every rule is scoped to this id, because a pairing view shares its document with Homey's styles. */
#pulsehaus {
  --surface: var(--homey-background-color, #ffffff);
  --text: var(--homey-text-color, #111418);
  --muted-text: var(--homey-text-color-light, #5d5d5d);
  --separator: var(--homey-line-color, #e3eaef);
  --data-color: #0091ff;
  --inset: #ecf1f3;
  --tint: #dff2ff;
  --accent-text: #006bc9;
  --success-text: #0a7a3b;
  --success-fill: #d9f8e6;
  --warning-text: #8f5400;
  --warning-fill: #ffecd1;
  --danger-text: #c62828;

  color: var(--text);
  font:
    16px/1.3 Rubik,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  /* Keeps Korean words whole. */
  word-break: keep-all;
  text-align: start;

  .homey-dark-mode & {
    --surface: var(--homey-background-color, #252525);
    --text: var(--homey-text-color, #ffffff);
    --muted-text: var(--homey-text-color-light, #a9b0ba);
    --separator: var(--homey-line-color, #33383c);
    --inset: #171717;
    --tint: #24384a;
    --accent-text: #5dbfff;
    --success-text: #5be49b;
    --success-fill: #23402f;
    --warning-text: #ffc266;
    --warning-fill: #473e31;
    --danger-text: #ff8a8a;
  }

  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
    color: inherit;
    font: inherit;
  }

  ul {
    list-style: none;
  }

  strong,
  h1,
  h2 {
    font-weight: 600;
  }

  .caption {
    color: var(--muted-text);
    font-size: 13px;
  }

  .stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--homey-su-3, 12px);
  }

  .row {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  .fill {
    flex: 1;
  }

  .icon {
    flex: none;
    width: 20px;
    height: 20px;
    fill: none;
    stroke: currentColor;
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 2;
  }

  .tile {
    position: relative;
    display: grid;
    flex: none;
    place-items: center;
    width: 38px;
    height: 38px;
    color: var(--data-color);

    &::before {
      content: '';
      position: absolute;
      inset: 0;
      border-radius: 12px;
      background: currentColor;
      opacity: 0.13;
    }
  }
}
