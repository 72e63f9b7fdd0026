// An oxlint plugin. Its one rule takes a root and that root's folders from the highest to the
// lowest, and refuses a relative import that runs from a lower one to a higher one.
import { dirname, join, relative, sep } from "node:path";
import { fileURLToPath } from "node:url";

const repository = fileURLToPath(new URL("../..", import.meta.url));

const oneWay = {
  meta: { schema: false },
  create(context) {
    const [{ root, order }] = context.options;
    function folderOf(path) {
      const inside = relative(join(repository, root), path).replaceAll(sep, "/");
      return order.find((folder) => inside.startsWith(`${folder}/`));
    }
    const own = folderOf(context.filename);

    function check({ source }) {
      if (!source?.value?.startsWith(".")) return;
      const target = folderOf(join(dirname(context.filename), source.value, "index"));
      if (own && target && order.indexOf(target) < order.indexOf(own)) {
        context.report({
          node: source,
          message: `${own} is below ${target} and must not import it.`,
        });
      }
    }

    return {
      Program(node) {
        if (!own) context.report({ node, message: "Give this folder a place in .oxlintrc.json." });
      },
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    };
  },
};

export default { meta: { name: "imports" }, rules: { "one-way": oneWay } };
