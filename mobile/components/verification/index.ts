export { CodeForm } from './CodeForm';
export { ContactForm } from './ContactForm';
