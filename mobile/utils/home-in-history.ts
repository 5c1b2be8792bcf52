// On a phone, the navigator itself puts Home under a screen that a link opened.
export {};
