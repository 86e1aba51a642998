/* Text and fields as a phone draws them. */
body {
  word-break: keep-all;
}

canvas:focus,
input:focus {
  outline: none;
}
