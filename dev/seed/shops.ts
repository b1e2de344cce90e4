import type { OpeningHours, OpeningPeriod } from '@cornerpost/contracts';
import type { NewPoint } from '@cornerpost/contracts/admin';
import { pickCyclically } from './pickCyclically';

// The shops are invented, and their coordinates are approximate.
const SHOPS_BY_CITY: Record<string, [name: string, address: string, lat: number, lon: number][]> = {
  Barcelona: [
    ['Papelería Girona', 'Carrer de Girona 84', 41.3954, 2.1699],
    ['Quiosco Diagonal', 'Avinguda Diagonal 412', 41.3978, 2.1631],
    ['Forn del Sol', 'Carrer de Verdi 31', 41.4036, 2.1571],
    ['Ferreteria Sants', 'Carrer de Sants 118', 41.3755, 2.1362],
    ['Bicis Poblenou', 'Rambla del Poblenou 67', 41.4012, 2.2018],
    ['Floristeria del Born', 'Carrer de la Princesa 40', 41.3862, 2.1815],
    ['Copisteria Horta', 'Carrer del Tajo 22', 41.4296, 2.1609],
    ['Celler Sant Antoni', 'Carrer de Tamarit 140', 41.3781, 2.1604],
  ],
  Madrid: [
    ['Papelería Malasaña', 'Calle de la Palma 38', 40.4264, -3.7052],
    ['Herbolario Lavapiés', 'Calle de Argumosa 15', 40.4082, -3.6989],
    ['Prensa Retiro', 'Calle de Ibiza 27', 40.4183, -3.6758],
    ['Tintorería Chamberí', 'Calle de Santa Engracia 70', 40.4362, -3.6989],
    ['Bazar Tetuán', 'Calle de Bravo Murillo 210', 40.4576, -3.7012],
    ['Ultramarinos Usera', 'Calle de Marcelo Usera 92', 40.3864, -3.7061],
    ['Fotocopias Moncloa', 'Calle de la Princesa 81', 40.4329, -3.7178],
    ['Mercería Vallecas', 'Avenida de la Albufera 55', 40.3959, -3.6642],
  ],
  Valencia: [
    ['Horno Ruzafa', 'Carrer de Cadis 44', 39.4613, -0.3745],
    ['Papereria del Carme', 'Carrer de Quart 19', 39.4759, -0.3812],
    ['Quiosc Benimaclet', 'Carrer d’Emili Baró 30', 39.4862, -0.3598],
    ['Bazar Cabanyal', 'Carrer de la Reina 102', 39.4679, -0.3296],
  ],
  Sevilla: [
    ['Cerámica Triana', 'Calle San Jacinto 48', 37.3831, -6.0062],
    ['Librería Alameda', 'Calle Feria 77', 37.3992, -5.9914],
    ['Droguería Nervión', 'Avenida de Eduardo Dato 54', 37.3826, -5.9738],
    ['Estanco Los Remedios', 'Calle Asunción 29', 37.3768, -5.9991],
  ],
  Zaragoza: [
    ['Papelería El Tubo', 'Calle de Don Jaime I 21', 41.6537, -0.8779],
    ['Frutos Secos Delicias', 'Calle de las Delicias 60', 41.6508, -0.9071],
    ['Prensa Actur', 'Calle de María Zambrano 18', 41.6712, -0.8893],
  ],
  Málaga: [
    ['Bazar del Soho', 'Calle Tomás Heredia 12', 36.7162, -4.4236],
    ['Papelería El Palo', 'Avenida Juan Sebastián Elcano 140', 36.7219, -4.3641],
    ['Copistería Teatinos', 'Avenida de Plutarco 35', 36.7211, -4.4792],
  ],
  Bilbao: [
    ['Liburu Denda Zazpi', 'Somera Kalea 20', 43.2566, -2.9227],
    ['Ferretería Deusto', 'Lehendakari Aguirre Etorbidea 31', 43.2712, -2.9471],
    ['Okindegia Indautxu', 'Alameda de Urquijo 62', 43.2606, -2.9409],
  ],
  Palma: [
    ['Forn Santa Catalina', 'Carrer de Sant Magí 50', 39.5708, 2.6369],
    ['Papereria Blanquerna', 'Carrer de Blanquerna 24', 39.5802, 2.6503],
  ],
  Alicante: [
    ['Quiosco Luceros', 'Avenida de la Estación 9', 38.3455, -0.4921],
    ['Bazar San Blas', 'Calle Pintor Gisbert 33', 38.3487, -0.4992],
  ],
  Murcia: [
    ['Confitería del Carmen', 'Calle Floridablanca 16', 37.9772, -1.1328],
    ['Papelería La Flota', 'Avenida de la Marina Española 8', 37.9958, -1.1232],
  ],
  Granada: [
    ['Especias Realejo', 'Calle Molinos 26', 37.1718, -3.5912],
    ['Copistería Fuentenueva', 'Calle Gonzalo Gallas 14', 37.1793, -3.6079],
  ],
  Córdoba: [
    ['Floristería San Lorenzo', 'Calle María Auxiliadora 11', 37.8883, -4.7682],
    ['Prensa Ciudad Jardín', 'Calle Antonio Maura 28', 37.8821, -4.7903],
  ],
  Valladolid: [
    ['Mercería Campo Grande', 'Paseo de Zorrilla 42', 41.6421, -4.7349],
    ['Papelería Rondilla', 'Calle Cardenal Torquemada 19', 41.6612, -4.7241],
  ],
  'A Coruña': [
    ['Libraría do Orzán', 'Rúa do Orzán 88', 43.3698, -8.4041],
    ['Ferraxaría Os Mallos', 'Avenida dos Mallos 23', 43.3552, -8.4129],
  ],
  Vigo: [
    ['Quiosco do Calvario', 'Rúa de Urzáiz 150', 42.2301, -8.7042],
    ['Panadaría Bouzas', 'Rúa de Tomás Alonso 201', 42.2243, -8.7498],
  ],
  Gijón: [['Bazar Cimavilla', 'Calle San Bernardo 30', 43.5421, -5.6612]],
  Santander: [['Prensa Puertochico', 'Calle Casimiro Sainz 7', 43.4637, -3.7968]],
  Pamplona: [['Papelería Iturrama', 'Calle Iturrama 25', 42.8068, -1.6552]],
  Salamanca: [['Copistería Van Dyck', 'Calle Van Dyck 41', 40.9749, -5.6621]],
  Badajoz: [['Ultramarinos San Roque', 'Avenida Ricardo Carapeto 64', 38.8791, -6.9542]],
  'Las Palmas de Gran Canaria': [
    ['Bazar Las Canteras', 'Calle Luis Morote 18', 28.1419, -15.4322],
    ['Librería Vegueta', 'Calle Mendizábal 22', 28.1016, -15.4131],
    ['Dulcería Guanarteme', 'Calle Fernando Guanarteme 90', 28.1331, -15.4409],
  ],
  'Santa Cruz de Tenerife': [
    ['Estanco Weyler', 'Calle del Castillo 71', 28.4672, -16.2561],
    ['Papelería El Toscal', 'Calle de La Rosa 35', 28.4718, -16.2478],
  ],
  Arrecife: [['Bazar El Charco', 'Calle León y Castillo 52', 28.9625, -13.5489]],
};

const CANARY_CITIES = ['Las Palmas de Gran Canaria', 'Santa Cruz de Tenerife', 'Arrecife'];

function buildPeriod(opensAt: string, closesAt: string): OpeningPeriod {
  return { opensAt, closesAt };
}

function buildWeek(workday: OpeningPeriod[], sat = workday, sun = sat): OpeningHours {
  return { mon: workday, tue: workday, wed: workday, thu: workday, fri: workday, sat, sun };
}

const SCHEDULES = [
  buildWeek([buildPeriod('09:00', '14:00'), buildPeriod('17:00', '20:30')], [buildPeriod('10:00', '14:00')], []),
  buildWeek([buildPeriod('06:30', '21:00')], [buildPeriod('08:00', '15:00')]),
  buildWeek([buildPeriod('07:30', '15:00')], [buildPeriod('08:00', '14:00')], []),
  buildWeek([buildPeriod('08:30', '13:30'), buildPeriod('16:00', '20:00')], []),
  { ...buildWeek([buildPeriod('10:00', '20:00')]), mon: [] },
  buildWeek([buildPeriod('00:00', '24:00')]),
  buildWeek([buildPeriod('09:30', '21:30')], [buildPeriod('09:30', '21:30')], []),
  buildWeek([buildPeriod('12:00', '02:00')]),
];

export const SHOPS: NewPoint[] = Object.entries(SHOPS_BY_CITY)
  .flatMap(([city, shops]) => shops.map(([name, address, lat, lon]) => ({ name, address, city, lat, lon })))
  .map((shop, index) => ({
    ...shop,
    timezone: CANARY_CITIES.includes(shop.city) ? 'Atlantic/Canary' : 'Europe/Madrid',
    hours: pickCyclically(SCHEDULES, index),
  }));
