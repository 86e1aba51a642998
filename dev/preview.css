/* Text and fields as a phone draws them. */
body {
  word-break: keep-all;
}

input:focus {
  outline: none;
}
