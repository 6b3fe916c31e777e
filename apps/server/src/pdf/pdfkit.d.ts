import type { create as createFont } from 'fontkit';

// PDFKit accepts a parsed font, which @types/pdfkit does not declare.
declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      registerFont(name: string, font: ReturnType<typeof createFont>): this;
    }
  }
}
