#pulsehaus {
  .week {
    --plot-height: 60px;
    --label-height: 20px;

    position: relative;
    color: var(--muted-text);
    font-size: 11px;
    text-align: center;
    white-space: nowrap;

    ul {
      display: grid;
      grid-template-columns: repeat(7, minmax(0, 1fr));
    }

    li:last-child {
      color: var(--text);
      font-weight: 600;
    }
  }

  .plot {
    position: relative;
    height: var(--plot-height);
    margin-block: var(--label-height) 6px;
  }

  .plot-label {
    position: absolute;
    bottom: calc(var(--fraction) * 100% + 6px);
    left: 50%;
    transform: translateX(-50%);
  }

  .mark {
    position: absolute;
    inset: auto 0 0;
    width: min(60%, 26px);
    height: max(var(--fraction) * 100%, 4px);
    margin-inline: auto;
    border-radius: 6px;
    background: var(--data-color);
  }

  .bars li:not(:last-child) .mark {
    opacity: 0.5;

    .homey-dark-mode & {
      opacity: 0.7;
    }
  }

  .line {
    --plot-height: 50px;
    --label-height: 24px;

    .plot {
      margin-bottom: 12px;
    }

    .plot-label {
      margin-bottom: 2px;
      padding-inline: 2px;
      border-radius: 4px;
      background: var(--surface);
    }

    .mark {
      bottom: calc(var(--fraction) * 100% - 5px);
      width: 10px;
      height: 10px;
      border: 2.5px solid var(--data-color);
      background: var(--surface);
    }

    li:last-child .mark {
      background: var(--data-color);
    }
  }

  .trend {
    position: absolute;
    top: var(--label-height);
    left: 0;
    width: 100%;
    height: var(--plot-height);
    overflow: visible;
    fill: none;
    stroke: var(--data-color);
    stroke-width: 2.5;

    polyline {
      vector-effect: non-scaling-stroke;
    }
  }

  &[dir='rtl'] .trend {
    transform: scaleX(-1);
  }

  .stage-bar {
    display: flex;
    gap: 2px;
    height: 12px;
    overflow: hidden;
    border-radius: 6px;

    span {
      background: var(--data-color);
    }
  }

  .legend {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
    font-size: 14px;

    .row {
      gap: 6px;
    }
  }

  .swatch {
    flex: none;
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--data-color);
  }

  .rings {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
    font-size: 14px;
    text-align: center;

    strong {
      font-size: 20px;
    }
  }

  .ring {
    display: grid;
    place-items: center;
    margin-bottom: 6px;
    color: var(--data-color);

    > * {
      grid-area: 1 / 1;
    }

    .icon {
      width: 24px;
      height: 24px;
    }

    .icon-check {
      stroke-width: 3;
    }
  }

  .circle {
    width: min(100%, 78px);
    transform: rotate(-90deg);
    fill: none;
    stroke: currentColor;
    stroke-width: 12;
  }
}
