@import '@fontsource-variable/inter/wght.css';
@import '@fontsource-variable/urbanist/wght.css';
@import '@farhop/core/fonts/fonts.generated.css';
@import './styles/base.css';
@import './styles/components.css';
@import './styles/checkout.css';
@import './styles/link.css';
