/* A phone draws no focus ring around a text input. The app's own frame shows the focus. */
input,
textarea {
  outline: none;
}
