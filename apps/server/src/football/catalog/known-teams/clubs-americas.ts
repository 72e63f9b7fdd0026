import type { ClubTables } from "./notation";

export const americanClubs: ClubTables = {
  Brazil: `
1 | Flamengo, Fla | Mengão, Mengo, Rubro-Negro?, flamenguista(s)
1 | Palmeiras | Verdão, Alviverde, palmeirense(s), Palestra?
1 | Corinthians | Timão, corintiano(s), Alvinegro?
1 | São Paulo, SPFC, San Pablo | Tricolor Paulista, são-paulino(s), Tricolor?
2 | Santos | Peixe, santista(s), Alvinegro Praiano
2 | Botafogo, Botafogo RJ | Fogão, Glorioso?, botafoguense(s), Alvinegro?
2 | Fluminense, Flu | Fluzão, Tricolor das Laranjeiras, Tricolor Carioca, Tricolor?
2 | Vasco da Gama, Vasco | Cruzmaltino, vascaíno(s), Gigante da Colina
2 | Atlético Mineiro, Atlético-MG, Atlético? | Galo, atleticano(s)
2 | Cruzeiro, Cruzeiro MG | Raposa, cruzeirense(s), Cabuloso
2 | Grêmio, Grêmio RS | Tricolor Gaúcho, gremista(s), Imortal, Tricolor?
2 | Internacional, Inter de Porto Alegre, Internacional de Porto Alegre, Inter? | Colorado
2 | Athletico Paranaense, Atlético Paranaense, Athletico-PR, Paranaense@es, Atlético-PR, Athletico | Furacão
2 | Bahia | Tricolor de Aço, Esquadrão, Tricolor?
2 | RB Bragantino, Red Bull Bragantino, Bragantino | Massa Bruta
2 | Fortaleza, Fortaleza EC | Leão do Pici, Laion
2 | Ceará | Vozão
2 | Coritiba, Coritiba PR | Coxa
2 | Chapecoense, Chapecoense-SC, Chape |
2 | Mirassol |
2 | Vitória, Vitória-BA, EC Vitória | Leão da Barra
3 | América Mineiro, América-MG, América? | Coelho?
3 | Atlético Goianiense, Atlético-GO | Dragão?
3 | Avaí |
3 | Botafogo-SP |
3 | CRB, CRB AL |
3 | Criciúma |
3 | Cuiabá | Dourado?
3 | Goiás | Esmeraldino
3 | Guarani, Guarani Campinas | Bugre
3 | Juventude, Esporte Clube Juventude |
3 | Náutico, Náutico PE, Náutico Recife | Timbu
3 | Novorizontino, Grêmio Novorizontino |
3 | Operário-PR, Operário Ferroviário, Operário |
3 | Paysandu | Papão
3 | Ponte Preta | Macaca
3 | Remo, Clube do Remo |
3 | Sport Recife, Sport? | Leão da Ilha
3 | Vila Nova, Vila Nova GO |`,
  Argentina: `
1 | Boca Juniors, Boca | Xeneize(s)
1 | River Plate, River | Millonario
2 | Racing Club, Racing de Avellaneda, Racing? | La Academia
2 | Independiente | Rojo?
2 | San Lorenzo, San Lorenzo de Almagro | Ciclón
2 | Estudiantes de La Plata, Estudiantes LP, Estudiantes | Pincha
2 | Vélez Sarsfield, Vélez | Fortín
2 | Rosario Central, Central? | Canalla
2 | Newell's Old Boys, Newell's | Lepra
3 | Aldosivi |
3 | Argentinos Juniors, Argentinos JRS, Argentinos? | Bicho?
3 | Arsenal de Sarandí, Arsenal? |
3 | Atlético Tucumán | Decano?
3 | Banfield | Taladro
3 | Barracas Central, Barracas |
3 | Belgrano, Belgrano Córdoba | Pirata?
3 | Central Córdoba, Central Córdoba de Santiago |
3 | Colón Santa Fe, Colón | Sabalero
3 | Defensa y Justicia | Halcón?
3 | Deportivo Riestra, Riestra |
3 | Gimnasia y Esgrima LP, Gimnasia LP, Gimnasia La Plata, Gimnasia | Lobo?
3 | Godoy Cruz | Tomba
3 | Huracán | Globo?
3 | Independiente Rivadavia, Independ. Rivadavia |
3 | Instituto Córdoba, Instituto? |
3 | Lanús | Granate?
3 | Platense | Calamar
3 | San Martín San Juan, San Martín SJ, San Martín de San Juan |
3 | Sarmiento Junín, Sarmiento? |
3 | Talleres, Talleres Córdoba, Talleres de Córdoba |
3 | Tigre |
3 | Unión Santa Fe, Unión de Santa Fe, Unión? | Tatengue`,
  Uruguay: `
3 | Peñarol | Carbonero, Manya
3 | Nacional de Montevideo, Club Nacional, Nacional de Montevidéu, Nacional-URU, Nacional? | Bolso
3 | Boston River |
3 | Danubio |
3 | Defensor Sporting |
3 | Racing Montevideo, Racing CM |`,
  Paraguay: `
3 | Cerro Porteño, Cerro |
3 | Olimpia |
3 | Libertad, Libertad Asunción, Libertad Ascunción |
3 | Club Guaraní, Guaraní? |
3 | Sportivo Luqueño, Luqueño |`,
  Chile: `
3 | Colo-Colo | Cacique
3 | Universidad de Chile, U. de Chile |
3 | Universidad Católica, U. Católica |
3 | Deportes Iquique, Iquique |
3 | Palestino |
3 | Unión Española |`,
  Colombia: `
3 | Atlético Nacional | Verdolaga
3 | América de Cali, América? |
3 | Millonarios, Millonarios Bogotá |
3 | Junior de Barranquilla, Junior Barranquilla, Junior? |
3 | Independiente Medellín, DIM |
3 | Independiente Santa Fe, Santa Fe? |
3 | Deportes Tolima, Tolima |
3 | Atlético Bucaramanga, Bucaramanga |
3 | Once Caldas |`,
  Ecuador: `
3 | LDU Quito, LDU de Quito, Liga de Quito, LDU |
3 | Independiente del Valle, Del Valle, IDV |
3 | Barcelona SC, Barcelona Guayaquil, Barcelona de Guayaquil, Barcelona-EQU |
3 | Aucas |
3 | Emelec |
3 | Macará |`,
  Peru: `
3 | Alianza Lima |
3 | Universitario, Universitario de Deportes |
3 | Sporting Cristal |
3 | Melgar, FBC Melgar |
3 | Cienciano |`,
  Bolivia: `
3 | Always Ready |
3 | Bolívar |
3 | The Strongest |
3 | Nacional Potosí |`,
  Venezuela: `
3 | Caracas FC, Caracas? |
3 | Deportivo Táchira, Táchira |`,
  "United States": `
2 | Inter Miami, Inter de Miami, Miami? |
3 | LA Galaxy, Los Angeles Galaxy, Galaxy |
3 | Los Angeles FC, LAFC, Los Angeles? |
3 | Atlanta United |
3 | New York City FC, New York City |
3 | Orlando City |
3 | Real Salt Lake |
3 | Sporting Kansas City |`,
  Mexico: `
3 | Club América, América? |
3 | Cruz Azul |
3 | Chivas, Chivas Guadalajara |
3 | Monterrey | Rayados
3 | Santos Laguna |
3 | Tigres UANL, Tigres |`,
};
