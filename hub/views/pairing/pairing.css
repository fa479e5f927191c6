@import '../common/base.css';

@keyframes pulsehaus-spin {
  to {
    transform: rotate(1turn);
  }
}

#pulsehaus {
  max-width: 440px;
  margin-inline: auto;

  .intro {
    display: grid;
    justify-items: center;
    gap: 6px;
    padding: 4px 8px;
    text-align: center;
    text-wrap: balance;

    h1 {
      font-size: 24px;
    }

    p {
      color: var(--muted-text);
      font-size: 15px;
    }
  }

  .icon-logo {
    width: 64px;
    height: 64px;
    margin-bottom: 6px;
    border-radius: 16px;
    background: linear-gradient(135deg, #0080ff, #40e0d0);
    color: #ffffff;
  }

  .status {
    display: flex;
    align-items: center;
    justify-self: center;
    gap: 6px;
    padding: 6px 14px;
    border-radius: 40px;
    background: var(--tint);
    color: var(--accent-text);
    font-size: 14px;
    font-weight: 600;

    &.connected {
      background: var(--success-fill);
      color: var(--success-text);
    }
  }

  .card {
    padding: 14px;
    border: 1px solid var(--separator);
    border-radius: 20px;

    .row {
      align-items: flex-start;
    }
  }

  .url {
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--inset);
    font-size: 13px;
    word-break: break-all;
    user-select: all;
  }

  .notice {
    display: flex;
    gap: 8px;
    padding-inline: 4px;
  }

  :is(.notice, .status, button) .icon {
    width: 16px;
    height: 16px;
  }

  label {
    display: grid;
    gap: 6px;
    font-weight: 600;
  }

  input {
    height: 50px;
    padding-inline: 14px;
    border: 1px solid transparent;
    border-radius: 16px;
    background: var(--inset);
    font-weight: 400;

    &[aria-invalid='true'] {
      border-color: var(--danger-text);
      outline-color: var(--danger-text);
    }
  }

  .error {
    color: var(--danger-text);
    font-size: 14px;

    &:empty {
      display: none;
    }
  }

  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    padding: 8px 16px;
    border: 0;
    border-radius: 16px;
    font-weight: 600;
    cursor: pointer;

    &.primary {
      min-height: 50px;
      background: #0074db;
      color: #ffffff;
    }

    &.secondary {
      background: var(--tint);
      color: var(--accent-text);
    }

    &:active,
    &:disabled {
      opacity: 0.6;
    }
  }

  :focus-visible {
    outline: 2px solid var(--data-color);
  }

  @media (prefers-reduced-motion: no-preference) {
    .icon-loader-circle {
      animation: pulsehaus-spin 1.2s linear infinite;
    }
  }
}
