import commentary from "./commentary.json" with { type: "json" };
import names from "./names.json" with { type: "json" };

export default { commentary, names };
