@import '../common/base.css';
@import './charts.css';

#pulsehaus {
  header.row {
    gap: 8px;
    font-size: 15px;

    .icon {
      width: 18px;
      height: 18px;
      color: var(--data-color);
    }
  }

  .device-name {
    max-width: 38%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .summary {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 12px;
    font-size: 28px;
    line-height: 1.15;
  }

  .quantities {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 4px;
  }

  .overview {
    margin-block: -6px;

    li {
      padding-block: 8px;
    }

    li + li {
      border-top: 1px solid var(--separator);
    }

    .quantities {
      justify-content: flex-end;
      max-width: 45%;
      font-size: 20px;
      text-align: end;
    }

    /* A value without a unit is usually a name, which is longer than a number. */
    strong:only-child {
      font-size: 16px;
    }
  }

  .empty {
    display: grid;
    justify-items: center;
    gap: 4px;
    padding: 8px 12px 12px;
    text-align: center;
    text-wrap: balance;

    .tile {
      width: 48px;
      height: 48px;
      margin-bottom: 6px;
    }

    .icon {
      width: 24px;
      height: 24px;
    }
  }

  footer.row {
    gap: 6px;
    font-size: 12px;

    .icon-clock {
      width: 14px;
      height: 14px;
    }

    &.stale {
      gap: 10px;
      padding: 8px 12px;
      border-radius: 12px;
      background: var(--warning-fill);
      color: var(--warning-text);
      font-size: 13px;
    }
  }
}
