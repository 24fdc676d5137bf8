.sidebar {
  button,
  select,
  .button {
    height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 16px;
    background: var(--fill);
    color: var(--text);
    font: 13px/32px 'Inter-SemiBold';
    cursor: pointer;
  }

  select {
    padding-right: 4px;
    border-right: 8px solid transparent;
  }

  button:active,
  button:disabled {
    opacity: 0.6;
  }

  button[aria-pressed='true'] {
    background: var(--action);
    color: var(--onAction);
  }

  .pads button {
    height: 44px;
    border-radius: 10px;
    touch-action: none;
  }

  input[type='file'] {
    position: absolute;
    inset: 0;
    opacity: 0;
    cursor: pointer;
  }

  .button:has(+ :focus-visible) {
    outline: auto;
  }

  input[type='range'] {
    width: 140px;
    margin-left: auto;
    accent-color: var(--action);
  }

  .readout {
    width: 28px;
    color: var(--textSecondary);
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  [role='switch'] {
    width: 44px;
    height: 26px;
    margin: 0;
    border-radius: 13px;
    background: var(--track);
    appearance: none;
    cursor: pointer;

    &::before {
      content: '';
      display: block;
      width: 22px;
      height: 22px;
      margin: 2px;
      border-radius: 50%;
      background: var(--thumb);
      transition: translate 0.15s;
    }

    &:checked {
      background: var(--switchOn);
    }

    &:checked::before {
      translate: 18px;
    }
  }
}
