@tailwind base;
@tailwind components;
@tailwind utilities;

/* Focusing a control in a rising sheet would otherwise scroll its frame, and leave it askew. */
.sheet-frame > * {
  overflow: clip !important;
}
