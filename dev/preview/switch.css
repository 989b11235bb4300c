/* Gives react-native-web's Switch the size and shape of a phone's. Its children are the track, the
   thumb and the input, all styled inline. It ignores thumbColor while it is on. */
#root div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

#root div:has(> input[role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}

#root div:has(+ input[role='switch']) {
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 0 !important;
  background-color: #ffffff !important;
}

#root div:has(+ input[role='switch']:checked) {
  left: 22px;
}
