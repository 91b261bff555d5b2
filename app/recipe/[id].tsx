export { RecipeScreen as default } from '../../features/recipe/RecipeScreen';
