.viewfinder,
.pdf-pages {
  position: absolute;
  width: 100%;
  height: 100%;
}
.viewfinder {
  object-fit: cover;
}
.pdf-pages {
  overflow-y: auto;
  background: #e2e8f0;
}
.pdf-pages canvas {
  display: block;
  width: 100%;
}
.pdf-pages canvas + canvas {
  margin-top: 8px;
}

.picker {
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font: 16px Inter-Regular;
  color-scheme: light dark;
}
.picker::backdrop {
  background: #0f172a99;
}
.picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
}
.picker label {
  display: grid;
  grid-column: span 2;
  gap: 8px;
}
.picker input,
.picker button {
  min-height: 48px;
  padding: 0 12px;
  font: inherit;
}
