// Importing the list registers its styles before the function below reads them.
import '../src/components/paginated-list';

/** On a phone, borderTopLeftRadius overrides borderRadius. In the browser an inline borderRadius would win. */
export function prioritizeBorderLonghands(): void {
  const rules = Array.from(document.styleSheets).flatMap((styleSheet) => Array.from(styleSheet.cssRules));
  for (const rule of rules) {
    if (rule instanceof CSSStyleRule && rule.style.length === 1) {
      const property = rule.style.item(0);
      if (/^border-(top|bottom)-/.test(property)) {
        rule.style.setProperty(property, rule.style.getPropertyValue(property), 'important');
      }
    }
  }
}
