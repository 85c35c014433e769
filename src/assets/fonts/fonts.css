@font-face {
  font-family: 'Poppins-Medium';
  src: url('./Poppins-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('./Poppins-SemiBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: 'Poppins-Bold';
  src: url('./Poppins-Bold.woff2') format('woff2');
  font-display: swap;
}
