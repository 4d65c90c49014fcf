:root {
  color-scheme: light dark;
}
main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background: light-dark(#e9ebee, #1b1d21);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #050506;
  border-radius: 24px;
  box-shadow: 0 16px 48px #0004;
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
aside {
  width: 280px;
  height: min(844px, 100%);
  overflow-y: auto;
}
h1,
h2,
strong {
  display: block;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
}
header img {
  width: 44px;
  border-radius: 12px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}
p {
  color: light-dark(#555b66, #a6acb8);
}
[role='alert'] {
  color: light-dark(#b3261e, #ffb4ab);
}
button {
  width: 100%;
  margin-bottom: 8px;
  padding: 10px 14px;
  border: 1px solid transparent;
  border-radius: 10px;
  background: light-dark(#fff, #2a2d33);
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button span {
  color: light-dark(#555b66, #a6acb8);
}
button[aria-busy='true'] {
  opacity: 0.6;
  cursor: progress;
}
button:hover {
  border-color: currentcolor;
}
