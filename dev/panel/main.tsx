import {createRoot} from 'react-dom/client';

import {PreviewPage} from './PreviewPage';

import '../iphone/fonts.css';
import './styles/theme.css';
import './styles/layout.css';
import './styles/cards.css';
import './styles/controls.css';

const container = document.body.appendChild(document.createElement('div'));
createRoot(container).render(<PreviewPage />);
