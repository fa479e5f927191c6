.system-alert {
  --line: 1px solid light-dark(#3c3c4340, #ffffff26);

  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  color: light-dark(#000000, #ffffff);
  font:
    13px/18px -apple-system,
    BlinkMacSystemFont,
    Helvetica,
    sans-serif;
  text-align: center;
}

.system-alert::backdrop {
  background: #00000059;
}

.system-alert h2 {
  margin: 20px 16px 4px;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.system-alert p {
  margin: 0 16px 20px;
}

.system-alert form {
  display: flex;
  border-top: var(--line);
}

.system-alert button {
  flex: 1;
  min-height: 44px;
  border: 0;
  outline-offset: -4px;
  background: none;
  color: light-dark(#006bc9, #5dbfff);
  font:
    600 17px -apple-system,
    BlinkMacSystemFont,
    Helvetica,
    sans-serif;
}

.system-alert button:active {
  background: #80808033;
}

.system-alert button[value='confirm'] {
  border-inline-start: var(--line);
  color: light-dark(#c62828, #ff8a8a);
  font-weight: 400;
}
