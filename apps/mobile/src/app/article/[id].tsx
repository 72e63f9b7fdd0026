export { ArticleScreen as default } from "../../features/feed/article-screen";
