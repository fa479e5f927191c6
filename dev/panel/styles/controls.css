button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
select,
summary,
label.row,
.switch {
  cursor: pointer;
}

button,
.field {
  min-height: 44px;
  border-radius: 12px;
  background: var(--background);
}

button:enabled:hover {
  box-shadow: inset 0 0 0 1px var(--accent);
}

button:enabled:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.55;
  cursor: default;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 0 16px;
  background: var(--tint);
  color: var(--accent-text);
  font-family: Rubik-Medium;
}

.button.destructive {
  background: var(--danger-fill);
  color: var(--danger-text);
}

.chips {
  display: flex;
  gap: 6px;
}

.chips button {
  flex: 1;
  font-family: Rubik-Medium;
  text-transform: capitalize;
}

.tabs button {
  background: none;
}

.chips button[aria-pressed='true'] {
  background: var(--primary);
  color: #ffffff;
}

.tabs button[aria-pressed='true'] {
  background: var(--tint);
  color: var(--accent-text);
}

.automations {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.automations button {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px;
  border-radius: 16px;
  line-height: 1.25;
  text-align: start;
}

.sample-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr) auto;
  gap: 8px;
}

.field {
  padding: 0 12px;
  text-overflow: ellipsis;
}

select.field {
  border-inline-end: 10px solid transparent;
}

label.field {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

label.field:focus-within {
  outline: 2px solid var(--accent);
}

.field input {
  width: 100%;
  outline: none;
}

.switch {
  width: 46px;
  height: 28px;
  padding: 2px;
  border-radius: 14px;
  background: light-dark(#c9d2d8, #4a5056);
  appearance: none;
}

.switch::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: #ffffff;
  transition: translate 150ms;
}

.switch:checked {
  background: var(--accent);
}

.switch:checked::before {
  translate: 18px;
}
