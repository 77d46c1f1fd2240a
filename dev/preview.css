html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--outline);
  color: var(--body);
  font:
    14px/20px BricolageGrotesque-Regular,
    sans-serif;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
}

.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: var(--page);
}

/* On a phone, a screen beneath the top of a stack keeps its layout, which its lists depend on. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The offset keeps the browser's focus ring from covering the red border of an invalid field. */
:is(input, textarea):focus-visible {
  outline-offset: 3px;
}

.message {
  margin: auto;
  padding: 24px;
  text-align: center;
}

h1,
h2 {
  margin: 0 0 8px;
  color: var(--heading);
  font:
    18px/24px BricolageGrotesque-Bold,
    sans-serif;
}

.sample-label {
  padding: 2px 8px;
  background: var(--paleLime);
  color: var(--dark);
  font-size: 12px;
  text-align: center;
}

.samples {
  display: none;
}

.samples a {
  display: block;
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--heading);
  text-decoration: none;
}

.samples a[aria-current='page'] {
  background: var(--heading);
  color: var(--surface);
}

.clipboard-notice {
  position: fixed;
  top: 24px;
  left: 50%;
  z-index: 10000;
  box-sizing: border-box;
  width: min(358px, 100% - 32px);
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--dark);
  color: var(--surface);
  pointer-events: none;
  translate: -50%;
}

/* Up to tablet width the app fills the window. Beyond it, the app is a phone-sized column. */
@media (min-width: 940px) {
  /* react-native-web appends each modal to the body; the transform confines it to the column. */
  .phone,
  body > div:not([id], [class], :empty) {
    position: fixed;
    inset: 0;
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: auto;
    overflow: hidden;
    border-radius: 24px;
    transform: translateZ(0);
  }

  .samples {
    position: fixed;
    left: calc(50% + 227px);
    display: block;
    width: 220px;
  }
}
