declare module '*.css';

declare module 'iconsax-react-native/dist/esm/*' {
  const icon: import('iconsax-react-native').Icon;
  export default icon;
}
