// The same library as the typed one beside it, with its WebAssembly inside.
declare module 'libheif-js/libheif-wasm/libheif-bundle.js' {
  export { default } from 'libheif-js/libheif-wasm/libheif';
}
