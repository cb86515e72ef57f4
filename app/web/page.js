import '@fontsource-variable/inter';
import './page.css';
