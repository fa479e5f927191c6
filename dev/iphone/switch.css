/* react-native-web draws a Material switch: a track, a thumb and an input. These rules make it iOS's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100% !important;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    inset-inline: 2px auto !important;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 0 !important;
    background: #ffffff !important;
    box-shadow: 0 2px 5px #00000033 !important;
  }

  &:has(> :checked) > :nth-child(2) {
    inset-inline-start: 22px !important;
  }

  &:has(> :focus-visible) {
    border-radius: 16px;
    outline: auto;
  }
}
