@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../assets/fonts/BricolageGrotesque-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #14091a;
}

#root {
  display: flex;
}
