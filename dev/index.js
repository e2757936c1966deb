import "./preview.js";
