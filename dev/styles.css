html {
  color-scheme: light dark;
}

.dev-layout,
.dev-phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

.dev-panel {
  display: none;
}

@media (min-width: 900px) {
  .dev-layout {
    display: grid;
    grid-template: 100% / 1fr 390px 1fr;
    align-items: center;
    gap: 24px;
    background: light-dark(#cbd2de, #101010);
  }

  .dev-phone {
    grid-column: 2;
    height: min(844px, calc(100% - 24px));
    overflow: hidden;
    border-radius: 28px;
    box-shadow: 0 0 0 1px #8884;
  }

  .dev-panel {
    display: grid;
    gap: 16px;
    max-width: 230px;
    margin-right: 12px;
    padding: 16px;
    border-radius: 12px;
    background: light-dark(#fff, #252525);
    font:
      14px Rubik_400Regular,
      sans-serif;
    accent-color: #ffb606;
  }

  .dev-panel fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  .dev-panel legend {
    margin-bottom: 4px;
    font-family: Rubik_600SemiBold, sans-serif;
  }

  .dev-panel label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 30px;
  }

  .dev-panel input[type='range'] {
    flex: 1;
    min-width: 0;
  }

  .dev-panel span {
    width: 42px;
    text-align: right;
  }

  .dev-panel button {
    padding: 8px;
    font: inherit;
  }
}
