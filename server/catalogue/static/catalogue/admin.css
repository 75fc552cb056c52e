html[data-theme],
html:root {
  --primary: #24395f;
  --secondary: #16294a;
  --accent: #f2be45;
  --breadcrumbs-bg: #24395f;
  --button-bg: #24395f;
  --default-button-bg: #16294a;
}

.image-frame {
  position: relative;
  width: fit-content;
  overflow: hidden;
  border-radius: 12px;
  outline: 1px solid var(--border-color);
  user-select: none;
}
.image-frame img:not([hidden]) {
  display: block;
  max-width: 300px;
}
.image-frame:has(img[hidden]) {
  display: none;
}
.upload-status {
  max-width: 300px;
  margin: 4px 0;
  font-weight: bold;
}
.step .image-frame {
  cursor: crosshair;
  touch-action: none;
}
.highlight-box {
  position: absolute;
  border-radius: 4px;
  box-shadow:
    0 0 0 3px #f2be45,
    0 0 0 5px #12213b,
    0 0 0 2000px #12213b40;
  pointer-events: none;
}

#step-list {
  margin: 0 0 16px;
  padding: 0;
}
.step {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 28px;
  margin: 16px 0;
  padding: 16px;
  border: 1px solid var(--border-color);
  border-radius: 12px;
}
.step:has([name$='-DELETE']:checked) > :not(.step-header) {
  display: none;
}
.step-header,
.step-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  width: 100%;
}
.step-header h3 {
  margin: 0 auto 0 0;
  padding: 0;
  color: var(--body-loud-color);
  font-size: 1.25rem;
}
#steps .button {
  padding: 9px 14px;
}
.step-image {
  width: 300px;
}
.step-fields {
  display: grid;
  flex: 1 1 320px;
  align-content: start;
  gap: 14px;
}
.step label[for],
.step legend {
  display: block;
  padding: 0;
  font-weight: bold;
}
.step .helptext {
  width: 100%;
  margin: 2px 0 4px;
  color: var(--body-quiet-color);
}
.step textarea,
.step input[type='text'] {
  box-sizing: border-box;
  width: 100%;
  max-width: 720px;
  font-size: 0.95rem;
}
.highlight-fields {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 0 12px;
  border: 0;
}
.highlight-fields .errorlist {
  width: 100%;
}
.highlight-fields input {
  width: 6em;
}
