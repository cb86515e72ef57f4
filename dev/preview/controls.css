.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 20px;
  overflow: auto;
  background: #e3e6ec;
  color: #14161a;
  font-size: 14px;

  section {
    flex: 1 1 220px;
    max-width: 380px;
  }
  iframe {
    border: 8px solid #262a33;
    border-radius: 40px;
    background: #0b0c0f;
  }
  h1 {
    margin: 16px 0 8px;
    font-size: 26px;
    font-weight: 800;
    letter-spacing: -0.6px;
  }
  h2,
  legend {
    margin: 20px 0 8px;
    padding: 0;
    color: #4b5361;
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.9px;
    text-transform: uppercase;
  }
  p {
    margin: 6px 0;
    color: #4b5361;
  }
  b {
    color: #14161a;
    white-space: nowrap;
    user-select: all;
  }
  a {
    color: #1f45c4;
    font-weight: 700;
    white-space: nowrap;
  }
  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 18px 0 0;
    padding: 0;
    border: 0;
  }
  button {
    padding: 10px 14px;
    border: 0;
    border-radius: 999px;
    background: #fff;
    color: inherit;
    font-family: inherit;
    font-size: 13px;
    font-weight: 700;
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    background: #14161a;
    color: #fff;
  }
  button:disabled {
    opacity: 0.5;
    cursor: wait;
  }
}
