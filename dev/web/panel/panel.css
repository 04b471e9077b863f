* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    13px/1.45 system-ui,
    sans-serif;
  color: #0f172a;
  background: #cbd5e1;
}
#root {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 350px;
  height: 100dvh;
}

main {
  display: flex;
  overflow: auto;
  padding: 16px;
}
iframe {
  flex: none;
  max-height: 100%;
  margin: auto;
  border: 0;
  border-radius: 24px;
  background: #f8fafc;
  box-shadow: 0 8px 32px #0f172a40;
}
main > a {
  display: none;
}

aside {
  overflow-y: auto;
  padding: 16px;
  background: white;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid #e2e8f0;
}
h1 {
  font-size: 17px;
}
h2 {
  font-size: 13px;
}
p {
  color: #475569;
}
a {
  color: #1d4ed8;
}
pre {
  max-height: 150px;
  overflow-y: auto;
  padding: 8px;
  border-radius: 8px;
  background: #f1f5f9;
  font: inherit;
  white-space: pre-wrap;
}
button {
  padding: 6px 2px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  background: #f1f5f9;
}

.code {
  margin-right: 6px;
  color: #0f172a;
  font:
    bold 24px ui-monospace,
    monospace;
  user-select: all;
}
.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 24px;
}
.choice {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: #e2e8f0;
}
.choice label {
  position: relative;
  flex: auto;
  padding: 5px;
  border-radius: 7px;
  text-align: center;
}
.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  appearance: none;
  cursor: pointer;
}
.choice label:has(:checked) {
  background: white;
  color: #1d4ed8;
}

@media (width < 780px) {
  #root {
    display: block;
    height: auto;
  }
  main {
    flex-direction: column;
    height: 100dvh;
    padding: 0;
  }
  iframe {
    flex: 0 1 auto;
    min-height: 0;
    max-width: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  main > a {
    display: block;
    padding: 6px;
    background: white;
    text-align: center;
  }
}
