.page {
  display: flex;
  align-items: flex-start;
  gap: 28px;
  max-width: 1400px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px;
}

.phone {
  position: sticky;
  top: 24px;
  flex: none;
  width: calc(413px * var(--scale));
  height: calc(872px * var(--scale));
}

.phone iframe {
  position: absolute;
  box-sizing: content-box;
  width: 393px;
  height: 852px;
  border: 10px solid #0c0e11;
  border-radius: 60px;
  outline: 1px solid #ffffff40;
  background: var(--background);
  box-shadow: 0 20px 50px #04263f4d;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.panel {
  flex: 1;
  min-width: 0;
}

.card.page-header {
  flex-flow: row wrap;
  align-items: center;
  gap: 14px;
}

.page-header img {
  width: 48px;
  height: 48px;
  border-radius: 12px;
}

.page-header > div {
  flex: 99 1 200px;
}

.simulated-time {
  display: grid;
  flex-grow: 1;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(290px, 100%), 1fr));
  align-items: start;
  gap: 0 16px;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.column > h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 18px 12px 0;
}

/* In a narrow window the phone fills the window, and the panel follows below. */
@media (width < 760px) {
  .page {
    display: block;
    padding: 0;
  }

  .phone,
  .phone iframe {
    position: static;
    display: block;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    outline: none;
    box-shadow: none;
    transform: none;
  }

  .panel {
    padding: 12px;
  }
}
