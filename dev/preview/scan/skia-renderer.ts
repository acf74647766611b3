// In a file of its own: the dev server serves an `import()` only from inside dev/.
export { renderPage } from "@/imaging/render-page";
