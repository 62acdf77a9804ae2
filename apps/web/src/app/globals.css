@import "tailwindcss/base";
@import "tailwindcss/components";
@import "tailwindcss/utilities";

body,
button,
input,
select,
textarea {
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  /* Plus Jakarta Sans has a narrow space. */
  word-spacing: 1px;
}

/* Zero specificity, so that a utility class overrides it. */
:where(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

/* The intercom panel is read from a step away, so its text grows with the tablet. */
html:has([data-kiosk]) {
  font-size: max(100%, 2.5vmin);
}
