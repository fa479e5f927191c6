/* An iPhone with a Dynamic Island, such as 393 x 852. */
:root {
  --safe-area-top: 59px;
  --safe-area-bottom: 34px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding that reads it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--safe-area-top) !important;
  padding-bottom: var(--safe-area-bottom) !important;
}

/* iOS reserves no width for a scroll bar, and outlines no focused text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

.iphone-screen {
  /* The browser's equivalent of lineBreakStrategyIOS="hangul-word". */
  word-break: keep-all;
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.system-bars {
  position: absolute;
  inset: 0;
  color: light-dark(#111418, #ffffff);
  font: 17px Rubik-Medium;
  pointer-events: none;
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--safe-area-top);
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.dynamic-island {
  width: 124px;
  height: 36px;
  border-radius: 18px;
  background: #000000;
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

/* An iPhone with a Home button, such as 320 x 568. */
@media (width <= 375px) {
  :root {
    --safe-area-top: 20px;
    --safe-area-bottom: 0px;
  }

  .status-bar {
    display: flex;
    justify-content: space-between;
    padding: 0 8px;
    font-size: 12px;
  }

  .status-icons {
    zoom: 0.75;
  }

  .dynamic-island,
  .home-indicator {
    display: none;
  }
}
