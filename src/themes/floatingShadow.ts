export const FLOATING_SHADOW = {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)'};
